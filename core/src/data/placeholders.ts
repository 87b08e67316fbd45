import type { Language } from '../domain/language'
import type { Sections } from '../domain/sections'
import type { Tone } from '../domain/tone'

/** Shown for a blank section. Families read these, so none makes a claim about the student. */
export const PLACEHOLDERS: Record<Language, Record<Tone, Sections>> = {
  en: {
    encouraging: {
      strengths: 'We can talk about your strengths together.',
      growthAreas: 'We can choose something to build on together.',
      nextSteps: 'We can plan your next step together.',
      closing: 'I look forward to seeing what you do next.',
    },
    formal: {
      strengths: 'Strengths are not covered in this note.',
      growthAreas: 'Growth areas are not covered in this note.',
      nextSteps: 'Next steps are not covered in this note.',
      closing: 'Please contact me with any questions about this feedback.',
    },
    parentFriendly: {
      strengths: 'I am always happy to talk with you about strengths.',
      growthAreas: 'You are welcome to ask me about areas to build on.',
      nextSteps: 'We can talk about next steps whenever it suits you.',
      closing: 'Thank you for taking the time to read this.',
    },
    concise: {
      strengths: 'Not covered this time.',
      growthAreas: 'Not covered this time.',
      nextSteps: 'Not covered this time.',
      closing: 'Thank you.',
    },
  },
  es: {
    encouraging: {
      strengths: 'Podemos hablar de tus puntos fuertes cuando quieras.',
      growthAreas: 'Podemos elegir algo en lo que seguir avanzando.',
      nextSteps: 'Podemos planear tu próximo paso en clase.',
      closing: 'Tengo ganas de ver tu próximo trabajo.',
    },
    formal: {
      strengths: 'Este comentario no aborda los puntos fuertes.',
      growthAreas: 'Este comentario no aborda las áreas de mejora.',
      nextSteps: 'Este comentario no aborda los próximos pasos.',
      closing: 'Quedo a su disposición para cualquier consulta.',
    },
    parentFriendly: {
      strengths: 'Con gusto podemos hablar de los puntos fuertes.',
      growthAreas: 'Pueden preguntarme por las áreas en las que seguir avanzando.',
      nextSteps: 'Podemos hablar de los próximos pasos cuando les venga bien.',
      closing: 'Gracias por dedicar un momento a leer este comentario.',
    },
    concise: {
      strengths: 'No se abordan esta vez.',
      growthAreas: 'No se abordan esta vez.',
      nextSteps: 'No se abordan esta vez.',
      closing: 'Gracias.',
    },
  },
  fr: {
    encouraging: {
      strengths: 'Nous pourrons parler ensemble de tes points forts.',
      growthAreas: 'Nous pourrons choisir ensemble un point à approfondir.',
      nextSteps: 'Nous pourrons préparer ensemble ta prochaine étape.',
      closing: 'J’ai hâte de voir la suite.',
    },
    formal: {
      strengths: 'Les points forts ne sont pas abordés dans ce bilan.',
      growthAreas: 'Les axes de progrès ne sont pas abordés dans ce bilan.',
      nextSteps: 'Les prochaines étapes ne sont pas abordées dans ce bilan.',
      closing: 'Je reste à votre disposition pour toute question.',
    },
    parentFriendly: {
      strengths: 'Je parlerai volontiers des points forts avec vous.',
      growthAreas: 'N’hésitez pas à me demander quels points approfondir.',
      nextSteps: 'Nous pourrons parler de la suite quand vous le souhaiterez.',
      closing: 'Merci d’avoir pris le temps de lire ce message.',
    },
    concise: {
      strengths: 'Non abordés cette fois.',
      growthAreas: 'Non abordés cette fois.',
      nextSteps: 'Non abordées cette fois.',
      closing: 'Merci.',
    },
  },
  de: {
    encouraging: {
      strengths: 'Über deine Stärken können wir gemeinsam sprechen.',
      growthAreas: 'Wir können gemeinsam überlegen, woran du weiterarbeiten möchtest.',
      nextSteps: 'Deinen nächsten Schritt können wir gemeinsam planen.',
      closing: 'Ich freue mich auf deine nächste Arbeit.',
    },
    formal: {
      strengths: 'Stärken sind nicht Gegenstand dieser Rückmeldung.',
      growthAreas: 'Entwicklungsfelder sind nicht Gegenstand dieser Rückmeldung.',
      nextSteps: 'Nächste Schritte sind nicht Gegenstand dieser Rückmeldung.',
      closing: 'Für Rückfragen stehe ich gern zur Verfügung.',
    },
    parentFriendly: {
      strengths: 'Über die Stärken spreche ich jederzeit gern mit Ihnen.',
      growthAreas: 'Fragen Sie mich gern nach möglichen Entwicklungsfeldern.',
      nextSteps: 'Die nächsten Schritte können wir besprechen, wann es Ihnen passt.',
      closing: 'Danke, dass Sie sich Zeit für diese Rückmeldung nehmen.',
    },
    concise: {
      strengths: 'Diesmal nicht behandelt.',
      growthAreas: 'Diesmal nicht behandelt.',
      nextSteps: 'Diesmal nicht behandelt.',
      closing: 'Vielen Dank.',
    },
  },
  zh: {
    encouraging: {
      strengths: '我们可以一起聊聊你的优点。',
      growthAreas: '我们可以一起选一个继续努力的方向。',
      nextSteps: '我们可以一起计划下一步。',
      closing: '期待你接下来的表现。',
    },
    formal: {
      strengths: '本次反馈未涉及此项内容。',
      growthAreas: '本次反馈未涉及此项内容。',
      nextSteps: '本次反馈未涉及此项内容。',
      closing: '如对本次反馈有任何疑问，请与我联系。',
    },
    parentFriendly: {
      strengths: '我很乐意随时和您聊聊孩子的优点。',
      growthAreas: '欢迎您向我了解可以继续努力的方向。',
      nextSteps: '您方便时，我们可以一起商量下一步。',
      closing: '感谢您抽空阅读。',
    },
    concise: {
      strengths: '本次未涉及。',
      growthAreas: '本次未涉及。',
      nextSteps: '本次未涉及。',
      closing: '谢谢。',
    },
  },
  ja: {
    encouraging: {
      strengths: 'よかった点について、今度いっしょに話しましょう。',
      growthAreas: 'これから伸ばしたい点を、いっしょに考えましょう。',
      nextSteps: '次のステップを、いっしょに決めましょう。',
      closing: 'これからを楽しみにしています。',
    },
    formal: {
      strengths: 'この項目は、今回の所見では扱っておりません。',
      growthAreas: 'この項目は、今回の所見では扱っておりません。',
      nextSteps: 'この項目は、今回の所見では扱っておりません。',
      closing: 'ご不明な点がございましたら、お問い合わせください。',
    },
    parentFriendly: {
      strengths: 'よかった点については、いつでもお話しできます。',
      growthAreas: '伸ばしたい点については、お気軽にお尋ねください。',
      nextSteps: '次のステップは、ご都合のよいときにご相談しましょう。',
      closing: 'お読みいただき、ありがとうございます。',
    },
    concise: {
      strengths: '今回は省略します。',
      growthAreas: '今回は省略します。',
      nextSteps: '今回は省略します。',
      closing: 'ありがとうございました。',
    },
  },
}
