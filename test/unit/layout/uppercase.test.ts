import { convertToUppercase } from '../../../src/rendering/layout/uppercase';

test.each([
  ['en', 'Certificate', 'CERTIFICATE'],
  ['fr', 'Diplôme d’été', 'DIPLÔME D’ÉTÉ'],
  ['de', 'Großer Preis', 'GROSSER PREIS'],
  ['tr', 'Başarı Belgesi', 'BAŞARI BELGESİ'],
  ['el', 'Έπαινος αριστείας', 'ΕΠΑΙΝΟΣ ΑΡΙΣΤΕΙΑΣ'],
  ['el', 'Μάιος', 'ΜΑΪΟΣ'],
  ['el', 'Μαΐου', 'ΜΑΪΟΥ'],
  ['en', 'Café Αθήνα', 'CAFÉ ΑΘΗΝΑ'],
] as const)('convertToUppercase in %s turns %s into %s', (language, text, expected) => {
  expect(convertToUppercase(text, language)).toBe(expected);
});
