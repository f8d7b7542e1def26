export function addSampleTexts(): void {}
