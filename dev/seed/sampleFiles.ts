export function addSampleFiles(): void {}
