/** Returns undefined when `text` is missing or is not valid JSON. */
export function tryParseJson(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}
