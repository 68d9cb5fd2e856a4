/** Arabic-Indic, Persian, Devanagari, Bengali and Thai. NFKC covers full-width digits. */
const NON_ASCII_DIGITS = '٠١٢٣٤٥٦٧٨٩' + '۰۱۲۳۴۵۶۷۸۹' + '०१२३४५६७८९' + '০১২৩৪৫৬৭৮৯' + '๐๑๒๓๔๕๖๗๘๙';
const NON_ASCII_DIGIT = new RegExp(`[${NON_ASCII_DIGITS}]`, 'g');

export function convertToAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(NON_ASCII_DIGIT, (digit) => String(NON_ASCII_DIGITS.indexOf(digit) % 10));
}
