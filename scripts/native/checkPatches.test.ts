import { findDuplicateReactMethods } from './checkPatches';

test('findDuplicateReactMethods reports a name that is exported twice', () => {
  const javaSource = `
    @ReactMethod
    public void startCall(String uuid) {}
    @ReactMethod
    public void startCall(String uuid, boolean hasVideo) {}`;

  expect(findDuplicateReactMethods(javaSource)).toEqual(['startCall']);
});

test('findDuplicateReactMethods ignores an overload that is not exported', () => {
  const javaSource = `
    @ReactMethod
    public void startCall(String uuid) {}
    public void startCall(String uuid, boolean hasVideo) {}`;

  expect(findDuplicateReactMethods(javaSource)).toEqual([]);
});
