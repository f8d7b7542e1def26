export function addSampleChats(): void {}
