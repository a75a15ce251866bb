import type { GiftNoteFields } from '@/domain/vault/giftNote';

export const giftFields = (fields: Partial<GiftNoteFields> = {}): GiftNoteFields => ({
  recipient: fields.partnerIn ? '' : 'Mum',
  partnerIn: null,
  idea: 'Silk scarf',
  wishedIn: null,
  details: '',
  price: null,
  currency: 'USD',
  date: null,
  bought: false,
  ...fields,
});
