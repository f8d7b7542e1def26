export const RATINGS = [1, 2, 3, 4, 5] as const;

/** A customer who gives three stars or fewer should get a call. */
export function isLowRating(rating: number): boolean {
  return rating <= 3;
}
