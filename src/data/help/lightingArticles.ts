import type { HelpArticles } from '../../domain/helpArticle';
import { MAX_SEGMENT_COUNT } from '../../domain/limits';

export const LIGHTING_ARTICLES = {
  effects: {
    title: 'Effects and favorites',
    summary: 'Try, adjust and keep the looks you like',
    keywords: 'library colours colors favourites brightness speed preview custom greyed grayed',
    sections: [
      {
        heading: 'Try an effect',
        steps: [
          'In Library, tap an effect to see it on your car.',
          'Change its colours, brightness or speed.',
          'Tap “Preview” to see it on the real lights for 10 seconds, or “Apply” to keep it on.',
        ],
        paragraphs: [
          'Breathing and strobe effects have a run time. When it ends, the lights hold the first colour.',
        ],
      },
      {
        heading: 'Make it yours',
        paragraphs: [
          'Your changes are remembered once you apply the effect, favorite it or put it in a car slot. “Reset” brings back the original, and “Save as new” makes your own effect in the Custom tab.',
          'Tap the heart to pin an effect to Home. There, a tap applies it and a long press opens it.',
        ],
      },
      {
        heading: 'If an effect is greyed out',
        paragraphs: [
          'Your controller can’t run it. Open the effect to see why. A firmware update may add it.',
        ],
      },
    ],
  },
  combos: {
    title: 'Combos',
    summary: 'Light shows and phone-timed playback',
    keywords: 'creator segments timeline paused combination',
    sections: [
      {
        heading: 'Build a combo',
        steps: [
          'In Creator, tap “New combo” or pick a template.',
          'Tap “Add segment”, and choose its effect, zones and duration.',
          `Add more, up to ${MAX_SEGMENT_COUNT}, and drag them into order.`,
          'Name the combo and tap “Save”.',
        ],
      },
      {
        heading: 'How it plays',
        paragraphs: [
          'Segments play in order, then loop. Each changes only its own zones, so a blue grille followed by red underglow lights both. Use the “Lights Off” effect to darken a zone.',
          'A combo that uses a zone your car doesn’t have can’t be applied until you change that segment.',
        ],
      },
      {
        heading: 'Phone-timed combos',
        paragraphs: [
          'A controller can time only so many segments, each up to a certain length. Past that, your phone times the combo and it’s marked “Phone-timed”. The editor says which limit was passed.',
          'Prowlight must then stay open. If you leave the app or lose the connection, the combo pauses until you tap “Resume”. It can’t go in a car slot.',
        ],
      },
    ],
  },
  'boot-sequence': {
    title: 'Boot sequence',
    summary: 'A welcome at every start-up',
    keywords: 'startup start-up animation write failed',
    sections: [
      {
        heading: 'Write a sequence',
        steps: [
          'Connect, then tap “Boot sequence” on Device.',
          'Choose an animation: a boot effect or one of your combos.',
          'Choose the effect that follows, or leave it at “Last used”.',
          'Tap “Write” and confirm that the car is parked.',
        ],
        paragraphs: [
          'The controller keeps the sequence and plays it without your phone. “Remove” deletes it.',
        ],
      },
      {
        heading: 'What fits',
        paragraphs: [
          'A boot effect takes one of the controller’s boot slots, and a combo takes one for each segment. The effect that follows takes one more.',
          'Older firmware can’t store a sequence at all. Check Firmware for an update.',
        ],
      },
      {
        heading: 'When to write again',
        paragraphs: [
          'After you change the zones or a combo that the sequence uses, you see “Write again to update”.',
          'If a write fails, the controller has either the old sequence or the new one, never a mix. Move closer and tap “Retry”.',
        ],
      },
    ],
  },
} satisfies Partial<HelpArticles>;
