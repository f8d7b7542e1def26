/** The id derives from the won card's, so concurrent requests create one onboarding card. */
export function getOnboardingCardId(salesCardId: string): string {
  return `${salesCardId}_onboarding`;
}
