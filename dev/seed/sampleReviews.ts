export function addSampleReviews(): void {}
