export function addSampleCalls(): void {}
