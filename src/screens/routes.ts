export type HomeTabParamList = {
  Explore: undefined;
  Practice: undefined;
  Detective: undefined;
};

export type RootStackParamList = {
  ProfilePicker: undefined;
  Home: undefined;
  PracticeSession: undefined;
  DetectiveSession: undefined;
  Adult: undefined;
};
