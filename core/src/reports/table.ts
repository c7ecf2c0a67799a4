/** Plain text and numbers, from which the server writes CSV and the app writes a page to print. */
export interface Table {
  headers: string[];
  rows: (string | number)[][];
}
