export function addSampleTodos(): void {}
