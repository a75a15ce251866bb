import { en } from '.';

const BRITISH =
  /\b(\w*(colour|favour|licence|centre|cheque|fortnight)\w*|(organ|recogn|custom|categor|author|summar)is(e|ing|ation)\w*|(cancel|travel|label)l(ed|ing)|(un)?tick(s|ed)?|grey)\b/i;

const textsIn = (value): string[] =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(textsIn);

it('is in American English throughout', () => {
  expect(textsIn(en).filter((text) => BRITISH.test(text))).toEqual([]);
});
