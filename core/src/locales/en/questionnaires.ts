import type { QuestionnaireWords } from '../language';

export const questionnaires: QuestionnaireWords = {
  version: '1',
  rightsHolder: 'The authors of this app',
  instructions: 'In the last two weeks, on how many days was this true for you?',
  fatigue: {
    name: 'Everyday energy questions',
    options: ['On no days', 'On a few days', 'On about half the days', 'On most days', 'Every day'],
    // By topic: the course of a day, looking after oneself and a home, triggers, other people, and living with it.
    items: [
      'I woke up feeling as if I had not slept.',
      'My energy had run out by midday.',
      'I had to lie down or sleep during the day.',
      'I went to bed earlier than I wanted because I was exhausted.',
      'Washing or getting dressed wore me out.',
      'I was too tired to make or eat a proper meal.',
      'Washing-up, laundry or other chores piled up because I was tired.',
      'Letters, bills or messages waited because I was too tired to deal with them.',
      'Warm weather, a warm room or hot water drained me.',
      'Noise, crowds or bright light drained me.',
      'Looking at a screen or a page wore me out.',
      'I was still paying for something I had done the day before.',
      'Exhaustion came over me with no warning.',
      'My other symptoms got worse as I got tired.',
      'Talking with someone took more energy than I had.',
      'Tiredness made me short-tempered with people.',
      'Someone else took over one of my jobs because I was too tired.',
      'I hid how tired I was from the people around me.',
      'After the things I had to do, I had no energy left for myself.',
      'I used coffee, sugar or something similar just to keep going.',
      'Tiredness was the hardest part of my day.',
    ],
  },
  // Symptoms that MS itself causes, such as tiredness or slowness, are left out so that they do not raise the score.
  mood: {
    name: 'Everyday feelings questions',
    options: ['On no days', 'On a few days', 'On many days', 'On all or almost all days'],
    worryItems: [
      'I kept checking my body for signs that something was wrong.',
      'I avoided a place or a task because I was nervous about it.',
      'I needed someone to tell me that things would be all right.',
      'A small change of plan upset me more than it should have.',
      'I found it hard to bear not knowing how things would turn out.',
      'I was uneasy about what other people thought of me.',
      'I felt that I had more to handle than I could cope with.',
    ],
    lowMoodItems: [
      'I felt lonely, even with people around.',
      'I was hard on myself about things I could not do.',
      'I cried, or felt close to tears.',
      'I shut out people who care about me.',
      'I felt like a burden to others.',
      'I dwelt on what I have lost.',
      'It felt as if nothing I did mattered.',
    ],
  },
};
