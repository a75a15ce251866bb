import { anyOf, withOneSlip, wordsOf } from './words';

/** What a row's label says about its figure. */
export type Role =
  | 'due'
  | 'total'
  | 'amount'
  | 'subtotal'
  | 'tax'
  | 'charge'
  | 'discount'
  | 'rounding'
  | 'cash'
  | 'card'
  | 'change'
  | 'aside'
  | 'item';

const TOTAL = anyOf(`
  total <${withOneSlip('total')}> <tot> <ttl ^tl> totaal totaux summe gesamt <summa> <suma?>
  razem celkem spolu összesen yhteensä <ialt toplam ukupno skupaj kokku samtals jumlah <tổng
  tổngcộng итог всего всього сума общо укупно σύνολο 合計 合计 總計 总计 総計 總額 总额 합계 총액 รวม إجمالي
  اجمالي مجموع סהכ कुल`);

const DUE = anyOf(`
  grand?tot grtotal <gtotal nett?total finaltotal billtotal
  (<|amount|amt|total|balance|bal|net)due> payable topay tobepaid pleasepay zuzahlen
  zahlbetrag endbetrag endsumme rechnungsbetrag àpayer àrégler apagar dapagare complessivo
  tebetalen attbetala åbetale atbetale dozapłaty kúhradě fizetendő geneltoplam ödenecek
  totalbayar totaldeplată tổngthanhtoán коплате досплати πληρωτέο 総合計 お会計 請求 应付 應付 应收 实付 결제금액
  받을금액 สุทธิ ทั้งสิ้น المستحق לתשלום`);

const AMOUNT = anyOf(`
  amount amt> balance <bal> sales?$ purchase <fare> betrag montant importe importo bedrag
  valor tutar сумма ποσό 金額 金额 금액 مبلغ`);

const SUBTOTAL = anyOf(`
  su[a-z]?tot sub[a-z]?ta?l subt> <stotal soustot zwischensumme zwsumme delsumma mezisoučet
  aratoplam ^(items?|food|bar|beverage|drinks?|merchandise|taxa?ble)total подытог υποσύνολο 小計
  小计 소계 فرعي`);

const BEFORE_TAX = anyOf(`
  excl <exc?> before <ht> totalht htva horstax <netto> ohne siniva imponi taxable 税抜 対象`);

const WITH_TAX = anyOf('incl inkl <inc> inc(gst|vat|tax) with after ttc 税込 含税 شامل');

const TAX = anyOf(`
  tax(?!i(?!n)) ^tx$ gst <vat vat> <[hpqs]st> <cess> [bk]cess> mwst <ust> steuer <tva tva>
  <iva> btw <moms> <mva> <alv> <ptu> <dph> <kdv> <áfa> pajak <ppn> <pb> <thuế> impuesto
  imposto tributos ндс пдв φπα 税 稅 부가세 과세 ภาษี ضريبة מעמ`);

/** "Total includes tax of", whose figure is the tax. */
const TAX_NOTE = anyOf('includes includedin ofwhich davon enthalten ^dont dicui 内消費 内税 うち');

const CHARGE = anyOf(`
  <tips?> gratuit servic <serv> <svc .chg$ surcharge delivery shipping <fees?> trinkgeld
  pourboire propina servizio coperto fooi чаевые サービス料 服务费 服務費 봉사료`);

const DISCOUNT = anyOf(`
  discount <disc> diskon saving saved coupon voucher promo rabat remise descuento desconto
  sconto korting potongan <hemat indirim скидк έκπτωση 値引 割引 折扣 优惠 할인 ส่วนลด خصم`);

const ROUNDING = anyOf(
  '<round ounding ounded <rnd <adj rundung arrondi redondeo arrotond afrond bulat',
);

const CASH = anyOf(`
  cash(?!ier|ew) ^${withOneSlip('cash')}$ tender(ed)?> <tend> paid payment <pay> payamount
  received accepted ^bar(eur|$) bargeld barzahlung gegeben espèces efectivo entregado contant
  kontant dinheiro gotówka hotovost nakit tunai bayar tiềnmặt наличн готівка μετρητά 現金 现金 預
  实收 현금 받은 เงินสด نقد מזומן`);

const CARD = anyOf(`
  card visa master maestro amex americanexpress discover debit credit kredit eftpos
  contactless karte <ec> <carte <cb> tarjeta cartão <carta> bancomat <karta> <kort> <pin>
  картой безнал κάρτα クレジット カード 信用卡 카드 บัตร بطاقة`);

const CHANGE = anyOf(`
  change <${withOneSlip('change')}> ^chg$ <cg> cashback r[uo]e?ckgeld zurück wechselgeld rendu
  monnaie cambio vuelto <resto> troco wisselgeld terug tilbake tillbaka reszta vráceno
  paraüstü kembali <baki> tiềnthừa сдача решта ρέστα 釣 おつり 找零 找續 거스름 ทอน الباقي עודף`);

/** Figures that are no part of the bill. */
const ASIDE = anyOf(`
  points punkte puntos <poin> reward suggest remaining (card|new|previous|available)balance
  balance(before|after) saldo ポイント 积分 포인트`);

const SUGGESTION = anyOf('suggest sugerid convenience (tip|gratuity)(guide|example|option|calc)');

const COUNT = anyOf(`
  qty quantit items?> itemssold <pcs> units number anzahl artikel articles artículos articoli
  gallons 点数 数量 數量 수량`);

export const isSuggestion = (text: string): boolean => SUGGESTION.test(wordsOf(text));
export const isCount = (text: string): boolean => COUNT.test(wordsOf(text));

export function roleOf(text: string): Role {
  const words = wordsOf(text);
  const says = (pattern: RegExp) => pattern.test(words);
  const sum = says(DUE) ? 'due' : says(TOTAL) ? 'total' : null;

  if (says(ASIDE)) return 'aside';
  if (says(SUBTOTAL) || (sum && says(BEFORE_TAX))) return 'subtotal';
  if (says(ROUNDING)) return sum ? 'due' : 'rounding';
  if (says(WITH_TAX) && !says(TAX_NOTE) && (sum || says(AMOUNT))) return sum ?? 'amount';
  if (says(TAX) || says(TAX_NOTE)) return 'tax';
  if (says(DISCOUNT)) return 'discount';
  if (says(CHARGE)) return 'charge';
  if (says(CHANGE) && !words.includes('charge')) return 'change';
  if (says(CARD)) return 'card';
  if (sum === 'due') return sum;
  if (says(CASH)) return 'cash';
  return sum ?? (says(AMOUNT) ? 'amount' : 'item');
}
