import fc from 'fast-check';
import { toDecimalText } from './amounts';
import { toBill } from './bill';
import { findTotal } from './total';

function totalOf(receipt) {
  const total = findTotal(toBill(receipt.split(' | '), false));
  return total && toDecimalText(total);
}

describe('the total among other figures', () => {
  test.each([
    ['23.40', 'TOTAL 23.40 | CASH 50.00'],
    ['23.40', 'Subtotal 21.67 | Total tax 1.73 | Total 23.40 | Cash 50.00 | Change due 26.60'],
    ['8.20', 'Total 8.20 | Total savings 12.75 | Total items 14 | Total points 1,250'],
    ['8.20', 'Total 8.20 | Total tendered 20.00'],
    ['18.00', 'Total 20.00 | Coupon -2.00 | Total 18.00'],
    ['18.00', 'Subtotal 20.00 | Total after discount 18.00'],
    ['31.00', 'Total incl. GST 31.02 | Rounding -0.02 | Cash 31.00'],
    ['48.00', 'Amount 40.00 | Tip 8.00 | Total 48.00'],
    ['48.00', 'Total 40.00 | Visa 40.00 | Tip 8.00 | Total 48.00'],
    ['40.00', 'Amount 40.00 | Tip | Total'],
    ['40.00', 'Total 40.00 | Suggested tip | 18% Tip 7.20 Total 47.20 | 20% Tip 8.00 Total 48.00'],
    [
      '40.00',
      'Total 40.00 | Suggested gratuity | Tip 18% 7.20 | Total 47.20 | Tip 20% 8.00 | Total 48.00',
    ],
    ['50.00', 'Total 50.00 | Gift card 20.00 | Balance due 30.00 | Visa 30.00'],
    ['50.00', 'Total 50.00 | Gift card 20.00 | Cash 40.00 | Change 10.00'],
    ['50.00', 'Total 50.00 | Wallet 20.00 | Cash 30.00'],
    ['10.00', 'Total 10.00 | You saved 5.00 | Total savings 5.00'],
    ['12.00', 'Total 12.00 | Paid 12.00 | Balance due 0.00'],
    ['12.00', 'Total 12.00 | Total includes VAT of 2.00 | Total excl. VAT 10.00'],
    ['12.00', 'Total 12.00 | Rate Net VAT | Total 10.00 2.00'],
    ['27.15', 'Milk 3.15 | Steak 24.00 | Tax 0.00 | **** BALANCE 27.15 | Cash 30.00'],
    ['27.15', 'Total 27.15 | Debit 47.15 | Cash back 20.00'],
    ['14.50', 'Total care toothpaste 4.50 | Birthday card 10.00 | Total 14.50'],
    ['19.00', 'Cheese fondue 12.00 | Grand tea 7.00 | Total 19.00'],
    ['32.00', 'Taxi total 32.00 | Cash 50.00'],
    ['41.20', 'Price/gal $3.899 | Gallons 10.567 | Fuel sale $41.20 | Visa 4417'],
    ['525.00', 'Thali 500.00 | CGST 2.5% 12.50 | SGST 2.5% 12.50 | Grand total 525'],
  ])('is %s in %s', (total, receipt) => expect(totalOf(receipt)).toBe(total));

  test('is null without figures', () => {
    expect(totalOf('Harbour Books | Tel 555 0100 | 12.03.2026 14:05')).toBeNull();
  });

  test('is found in any bill that adds up', () => {
    const cents = fc.integer({ min: 1, max: 99_999 });
    const bills = fc.tuple(fc.array(cents, { minLength: 1 }), fc.nat(25), fc.nat(10_000));
    const money = (amount) => (amount / 100).toFixed(2);
    fc.assert(
      fc.property(bills, ([prices, percent, change]) => {
        const subtotal = prices.reduce((sum, price) => sum + price);
        const tax = Math.round((subtotal * percent) / 100);
        const total = subtotal + tax;
        const foot = { subtotal, tax, total, cash: total + change, change };
        const rows = [...prices.map((price) => ['bread', price]), ...Object.entries(foot)];
        const receipt = rows.map(([label, amount]) => `${label} ${money(amount)}`).join(' | ');
        expect(totalOf(receipt)).toBe(money(total));
      }),
    );
  });
});

describe('a total that recognition damaged', () => {
  test.each([
    ['23.40', 'T0TAL 23.4O | Cash 50.00'],
    ['23.40', 'T O T A L 23. 40 | Cash 50.00'],
    ['13.40', 'Tolal l3,40 | Cash 50.00'],
    ['23.40', 'Total.......23.40 | Cash.......50.00'],
    ['23.40', 'Total ****23.40 | Cash ****50.00'],
    ['23.40', 'Amount due | $23.40 | Cash | $50.00'],
    ['23.40', 'Total ~~ | Cash 50.00 | Change 26.60'],
    ['23.40', 'Soup 21.67 | Subtotal 21.67 | Tax 1.73'],
    ['23.40', 'Subtotal 21.67 | Tax 1.73 | Total 28.40 | Visa 23.40'],
  ])('is %s in %s', (total, receipt) => expect(totalOf(receipt)).toBe(total));
});

describe('the total abroad', () => {
  test.each([
    ['17.35', 'Zwischensumme 19,35 | Zu zahlen 17,35 | Bar 20,00'],
    ['17.35', 'Summe EUR 17,35 | Gegeben 20,00 | Summe Netto 16,21'],
    ['1234.50', 'Total HT 1 028,75 | Total TVA 205,75 | Total TTC 1 234,50 €'],
    ['1234.50', 'Totale complessivo 1.234,50 | di cui IVA 222,61'],
    ['1234.50', "Total CHF 1'234.50"],
    ['9.90', 'Base imponible 9,00 | Total (IVA incluido) 9,90 | Efectivo 20,00'],
    ['149.00', 'Att betala 149,- | Kontant 200,-'],
    ['42.10', 'Suma PTU 7,87 | Suma PLN 42,10 | Gotówka 50,00'],
    ['86.50', 'TOPKDV *7,86 | TOPLAM *86,50 | NAKİT *100,00'],
    ['45500.00', 'Total Rp 45.500 | Tunai 100.000'],
    ['185000.00', 'Tổng cộng 185.000đ | Tiền mặt 200.000đ'],
    ['123456.00', 'Total Rs.1,23,456.00'],
    ['980.00', '小計 ¥891 | 消費税 ¥89 | 合 計 ¥980 | 合計点数 3 | お預り ¥1,000'],
    ['980.00', '合計(税込) 980円 | お預り合計 5,000円'],
    ['58.00', '合计 58.00 | 现金 100.00'],
    ['12000.00', '부가세 1,091 | 합 계 12,000 | 받은금액 20,000'],
    ['321.00', 'รวมทั้งสิ้น 321.00 | เงินสด 500.00'],
    ['1450.00', 'ИТОГО =1 450.00 | Сумма НДС =241.67 | Наличными =2 000.00'],
    ['14.80', 'ΣΥΝΟΛΟ 14,80 | ΜΕΤΡΗΤΑ 20,00'],
    ['57.50', '7.50 الضريبة | 57.50 الإجمالي | 100.00 نقدا'],
    ['64.90', '64.90 סה"כ | 100.00 מזומן'],
  ])('is %s in %s', (total, receipt) => expect(totalOf(receipt)).toBe(total));
});
