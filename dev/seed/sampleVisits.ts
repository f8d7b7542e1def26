export function addSampleVisits(): void {}
