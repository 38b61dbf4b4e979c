import { Platform } from 'react-native';
import type { ControlActionKind, LightAction } from '../../domain/lightActions/lightAction';

export const GUIDE_TOPICS = ['Voice', 'Widget', 'Car'] as const;
export type GuideTopic = (typeof GUIDE_TOPICS)[number];

export type ListedAction = Exclude<LightAction, { kind: 'namedFavorite' }>;

interface PlatformGuide {
  topics: Record<GuideTopic, { steps: string[]; note: string }>;
  /** Says how the owner runs `action`, whose label or item is `name`, from outside the app. */
  formatUsage(action: ListedAction, name: string): string;
  /** Covers the favorites that are not listed. `exampleName` is the first favorite's name. */
  formatFavoritesNote(exampleName: string): string;
}

/** ProwlightShortcuts.swift declares the phrases. A test checks that these are among them. */
const SIRI_CONTROL_PHRASES: Record<ControlActionKind, string> = {
  on: 'Turn on Prowlight',
  off: 'Turn off Prowlight',
  brighter: 'Make Prowlight brighter',
  dimmer: 'Make Prowlight dimmer',
};

const WIDGET_NOTE = 'The widget has power, brightness and your first four favorites.';

const IOS_GUIDE: PlatformGuide = {
  topics: {
    Voice: {
      steps: [
        'Say “Siri”, then one of the phrases below.',
        'For your own phrase, add a Prowlight action in the Shortcuts app.',
        'Name that shortcut as you’ll say it.',
      ],
      note: 'A phone-timed combo opens the app.',
    },
    Widget: {
      steps: [
        'Touch and hold an empty spot on the Home Screen.',
        'Tap Edit, then Add Widget. On iOS 17, tap +.',
        'Choose Prowlight and add Lights.',
      ],
      note: WIDGET_NOTE,
    },
    Car: {
      steps: [
        'In your iPhone’s Settings, open General, then CarPlay.',
        'Choose your car, then Widgets.',
        'Add Prowlight’s Car controls and Car slots.',
      ],
      note: 'Needs iOS 26 or later and a car with a touch screen. Set it up while parked.',
    },
  },
  formatUsage(action) {
    if (action.kind === 'slot') return `“Prowlight slot ${action.index + 1}”`;
    if (action.kind === 'favorite') return `“Prowlight favorite ${action.index + 1}”`;
    return `“${SIRI_CONTROL_PHRASES[action.kind]}”`;
  },
  formatFavoritesNote: (exampleName) =>
    `Every favorite also works by name:\n“Set Prowlight to ${exampleName}”`,
};

const ANDROID_GUIDE: PlatformGuide = {
  topics: {
    Voice: {
      steps: [
        'Touch and hold Prowlight’s icon to see its first shortcuts.',
        'In your assistant or your phone’s routines, add a routine that opens a Prowlight shortcut.',
        'Give the routine your phrase.',
      ],
      note: 'Whether an assistant can run app shortcuts depends on the phone. Gemini may not.',
    },
    Widget: {
      steps: [
        'Touch and hold an empty spot on the home screen.',
        'Tap Widgets, then Prowlight.',
        'Drag Lights onto the home screen.',
      ],
      note: WIDGET_NOTE,
    },
    Car: {
      steps: [
        'In your phone’s Settings, open Android Auto.',
        'Look for its widget settings.',
        'Add Prowlight’s Car controls and Car slots.',
      ],
      note: 'Android Auto may not offer widgets on your phone or car yet. Set it up while parked.',
    },
  },
  formatUsage(action, name) {
    if (action.kind === 'slot') return `Shortcut “Slot ${action.index + 1}”`;
    const usage = `Shortcut “${name}”`;
    return action.kind === 'favorite' ? `Favorite ${action.index + 1} · ${usage}` : usage;
  },
  formatFavoritesNote: () =>
    'Android limits the number of shortcuts, so later favorites may have none.',
};

export const PLATFORM_GUIDE = Platform.OS === 'android' ? ANDROID_GUIDE : IOS_GUIDE;
