/** SheetJS is about 1 MB of code, so it is evaluated on first use and not at start-up. */
export function loadSheetJs(): typeof import('xlsx') {
  return require('xlsx');
}
