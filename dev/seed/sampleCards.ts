export function addSampleCards(): void {}
