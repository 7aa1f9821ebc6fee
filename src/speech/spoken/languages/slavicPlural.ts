/** Which of the forms `one|few|many` follows a number in Russian and, but for 21, in Polish. */
export function slavicPlural(value: number): number {
  const [last, lastTwo] = [value % 10, value % 100];
  if (value % 1 > 0) return 1;
  if (lastTwo >= 11 && lastTwo <= 14) return 2;
  if (last === 1) return 0;
  return last >= 2 && last <= 4 ? 1 : 2;
}
