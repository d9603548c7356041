/** Matches a thrown AppError by its code, as in `toThrow(matchErrorCode('quoteEmpty'))`. */
export function matchErrorCode(code: string) {
  return expect.objectContaining({ code });
}
