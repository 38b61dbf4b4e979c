export interface DeviceInfo {
  hasHinge(): Promise<boolean>;
}
