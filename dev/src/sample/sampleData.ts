// Invented people and model-written feedback.

export const FIRST_NAMES =
  'Maya Leo Amara Noah Zoë Mateo Priya Oliver Hana Samir Freya Kofi Inès Jonah Mei Tomás Aisha Elliot Sofia Dev Nora Lucas Yara'.split(
    ' ',
  )

export const LAST_NAMES =
  "Okafor Bennett Álvarez Chen Dubois Haddad Patel O'Brien Kowalski Mensah Nguyen Rossi Sato Lindqvist Walker Costa Fischer Rahman Murphy Petrov Yilmaz Adeyemi Kim Turner García".split(
    ' ',
  )

export const CLASSES = [
  { name: '5B Maths', subject: 'Maths', year: 'Year 5' },
  { name: '6A English', subject: 'English', year: 'Year 6' },
  { name: '6C Science', subject: 'Science', year: 'Year 6' },
]

export const ASSIGNMENT_TITLES = [
  'End of unit check',
  'Group project',
  'Homework review',
  'Class presentation',
  'Practice paper',
]

export const STRENGTHS = [
  'You explained your reasoning really clearly.',
  'Your work is neat and well organised.',
  'You asked thoughtful questions and helped your group.',
  'Great use of the key vocabulary.',
  'You stayed focused for the whole lesson, which was excellent.',
  'Your opening is confident and strong.',
  'Your diagrams are accurate and easy to follow.',
]

export const TARGETS = [
  {
    theme: 'showing working',
    text: 'Some of your working is missing. Next time write each step on its own line.',
  },
  {
    theme: 'fractions',
    text: 'You still struggle with equivalent fractions. Try drawing a bar model first.',
  },
  {
    theme: 'checking',
    text: 'There are a few careless mistakes near the end. Try checking each answer before you hand it in.',
  },
  {
    theme: 'evidence',
    text: 'Your conclusion needs more evidence. Next time back up each point with an example.',
  },
  {
    theme: 'punctuation',
    text: 'Full stops are missing in several places. Try reading your work aloud.',
  },
]
