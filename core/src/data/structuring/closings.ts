import type { Tone } from '../../domain/tone'

type ClosingTemplate = (firstName: string) => string

/** A closing states no fact about the work and uses no gendered word, so it fits any note. */
export const CLOSINGS: Record<Tone, readonly [ClosingTemplate, ...ClosingTemplate[]]> = {
  encouraging: [
    (name) => `Keep going, ${name}. I’m looking forward to seeing what you do next.`,
    (name) => `I believe in you, ${name}. Take it one step at a time.`,
    (name) => `You can do this, ${name}, and I’m here if you need help.`,
    (name) => `Every bit of practice counts, ${name}. Keep at it.`,
    (name) => `I’m cheering you on, ${name}. Ask me whenever you have a question.`,
    (name) => `Small steps add up, ${name}. Let’s take the next one together.`,
    (name) => `Stay curious, ${name}. I can’t wait to see where you go from here.`,
    (name) => `I’m glad you’re in my class, ${name}. Keep learning and growing.`,
  ],
  formal: [
    (name) => `${name} is encouraged to apply this feedback to future work.`,
    (name) => `${name} is welcome to discuss any of these points with me.`,
    (name) => `I look forward to reviewing further work from ${name}.`,
    (name) => `I trust that ${name} will find these comments useful.`,
    (name) => `I wish ${name} every success in the work ahead.`,
    (name) => `I remain available to support ${name} with the points above.`,
  ],
  parentFriendly: [
    (name) => `Thank you for supporting ${name}. Please get in touch with any questions.`,
    (name) => `If you have a moment, talk this through with ${name} at home. Thank you.`,
    (name) => `I’m always happy to chat about how ${name} is getting on.`,
    (name) => `Together we can help ${name} take the next step. Thank you for reading.`,
    (name) => `A little encouragement at home can go a long way for ${name}. Thank you.`,
    (name) => `Please let me know if you’d like ideas for helping ${name} at home.`,
  ],
  concise: [
    (name) => `Keep going, ${name}.`,
    (name) => `Thanks, ${name}.`,
    (name) => `Over to you, ${name}.`,
    (name) => `Any questions, ${name}, just ask.`,
    (name) => `On to the next step, ${name}.`,
    (name) => `Keep at it, ${name}.`,
  ],
}
