import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AdultStackParams = {
  ClassOverview: undefined;
  AddProfiles: undefined;
  EditProfile: { profileId: string };
  Profile: { profileId: string };
  About: undefined;
};

export type AdultScreenProps<Name extends keyof AdultStackParams> = NativeStackScreenProps<
  AdultStackParams,
  Name
>;
