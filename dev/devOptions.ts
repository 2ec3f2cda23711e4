import { Linking } from 'react-native';
import * as v from 'valibot';

// "7" is confident, "1/7" unsure, "3m" mirrored and "x" unreadable.
const READING_PATTERN = /^(\d|\d\/\d|\dm|x)$/;

const DEV_OPTIONS_SCHEMA = v.object({
  speaker: v.optional(v.literal('silent')),
  microphone: v.optional(v.picklist(['available', 'undetermined', 'denied', 'unavailable'])),
  readings: v.optional(
    v.pipe(
      v.string(),
      v.transform((text) => text.split(',')),
      v.array(v.pipe(v.string(), v.regex(READING_PATTERN))),
    ),
  ),
  seed: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number))),
  demo: v.optional(v.literal('class')),
});

export type DevOptions = v.InferOutput<typeof DEV_OPTIONS_SCHEMA>;

/** Reads EXPO_PUBLIC_DEV_OPTIONS, overridden by the query of the URL that opened the app. */
export async function readDevOptions(): Promise<DevOptions> {
  const initialUrl = await Linking.getInitialURL();
  const query = [process.env.EXPO_PUBLIC_DEV_OPTIONS, initialUrl?.split('?')[1]]
    .filter(Boolean)
    .join('&');
  return v.parse(DEV_OPTIONS_SCHEMA, Object.fromEntries(new URLSearchParams(query)));
}
