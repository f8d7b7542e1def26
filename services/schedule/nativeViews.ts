export interface NativeViews {
  hasMap: boolean;
}
