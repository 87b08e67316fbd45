import type { Language } from '../domain/language'

type Message = readonly [title: string, hint: string]

export interface ViewerWording {
  profile: string
  feedback: string
  currentStep: string
  metSteps: string
  earlierSteps: string
  themes: string
  noNotes: string
  /** `{count}` is replaced by the number of notes. */
  omittedNotes: string
  /** `{date}` is replaced by the date of the upload. */
  updated: string
  privacy: string
  loading: string
  retry: string
  unavailable: Message
  incomplete: Message
  offline: Message
  failed: Message
}

export const VIEWER_WORDING: Record<Language, ViewerWording> = {
  en: {
    profile: 'Growth profile',
    feedback: 'Feedback',
    currentStep: 'Current next step',
    metSteps: 'Steps met',
    earlierSteps: 'Earlier steps',
    themes: 'Recurring themes',
    noNotes: 'No feedback has been shared yet.',
    omittedNotes: 'Older notes not shown: {count}',
    updated: 'Updated {date}',
    privacy: 'Anyone with this link can read this page.',
    loading: 'Loading…',
    retry: 'Try again',
    unavailable: ['This link is no longer available', 'Ask the teacher for a new one.'],
    incomplete: ['This link is incomplete', 'Scan the code again or copy the whole link.'],
    offline: ['No connection', 'Check your internet connection.'],
    failed: ['This page did not load', 'Try again in a moment.'],
  },
  es: {
    profile: 'Perfil de progreso',
    feedback: 'Comentarios',
    currentStep: 'Próximo paso actual',
    metSteps: 'Pasos logrados',
    earlierSteps: 'Pasos anteriores',
    themes: 'Temas recurrentes',
    noNotes: 'Aún no hay comentarios.',
    omittedNotes: 'Notas anteriores no mostradas: {count}',
    updated: 'Actualizado el {date}',
    privacy: 'Cualquiera con este enlace puede leer esta página.',
    loading: 'Cargando…',
    retry: 'Reintentar',
    unavailable: ['Este enlace ya no está disponible', 'Pida uno nuevo al docente.'],
    incomplete: ['El enlace está incompleto', 'Escanee de nuevo el código o copie todo el enlace.'],
    offline: ['Sin conexión', 'Revise su conexión a internet.'],
    failed: ['La página no se cargó', 'Inténtelo en un momento.'],
  },
  fr: {
    profile: 'Suivi des progrès',
    feedback: 'Appréciations',
    currentStep: 'Étape en cours',
    metSteps: 'Étapes franchies',
    earlierSteps: 'Étapes précédentes',
    themes: 'Thèmes récurrents',
    noNotes: 'Pas encore d’appréciation.',
    omittedNotes: 'Anciennes appréciations non affichées\u00a0: {count}',
    updated: 'Mis à jour le {date}',
    privacy: 'Toute personne ayant ce lien peut lire cette page.',
    loading: 'Chargement…',
    retry: 'Réessayer',
    unavailable: ['Ce lien n’est plus disponible', 'Demandez-en un autre à l’enseignant.'],
    incomplete: ['Ce lien est incomplet', 'Scannez à nouveau le code ou copiez tout le lien.'],
    offline: ['Pas de connexion', 'Vérifiez votre accès à Internet.'],
    failed: ['Chargement impossible', 'Réessayez dans un instant.'],
  },
  de: {
    profile: 'Lernprofil',
    feedback: 'Rückmeldung',
    currentStep: 'Aktueller nächster Schritt',
    metSteps: 'Erreichte Schritte',
    earlierSteps: 'Frühere Schritte',
    themes: 'Wiederkehrende Themen',
    noNotes: 'Es gibt noch keine Rückmeldung.',
    omittedNotes: 'Nicht angezeigte ältere Einträge: {count}',
    updated: 'Stand: {date}',
    privacy: 'Wer diesen Link hat, kann diese Seite lesen.',
    loading: 'Wird geladen…',
    retry: 'Erneut versuchen',
    unavailable: [
      'Dieser Link ist nicht mehr verfügbar',
      'Bitten Sie die Lehrkraft um einen neuen.',
    ],
    incomplete: [
      'Dieser Link ist unvollständig',
      'Scannen Sie den Code erneut oder kopieren Sie den ganzen Link.',
    ],
    offline: ['Keine Verbindung', 'Prüfen Sie Ihre Internetverbindung.'],
    failed: ['Laden fehlgeschlagen', 'Versuchen Sie es gleich noch einmal.'],
  },
  zh: {
    profile: '成长档案',
    feedback: '评语',
    currentStep: '当前目标',
    metSteps: '已达成的目标',
    earlierSteps: '更早的目标',
    themes: '常见主题',
    noNotes: '暂无评语。',
    omittedNotes: '另有{count}条较早的评语未显示。',
    updated: '更新于{date}',
    privacy: '持有此链接的人都能查看本页。',
    loading: '加载中…',
    retry: '重试',
    unavailable: ['此链接已失效', '请向老师索取新链接。'],
    incomplete: ['链接不完整', '请重新扫码或复制完整链接。'],
    offline: ['无网络连接', '请检查网络。'],
    failed: ['页面加载失败', '请稍后重试。'],
  },
  ja: {
    profile: '成長の記録',
    feedback: '先生から',
    currentStep: '今の目標',
    metSteps: '達成した目標',
    earlierSteps: '以前の目標',
    themes: 'よく出るテーマ',
    noNotes: '記録はまだありません。',
    omittedNotes: '以前の記録{count}件は省略されています。',
    updated: '{date}更新',
    privacy: 'リンクを知っている人は誰でも読めます。',
    loading: '読み込み中…',
    retry: '再試行',
    unavailable: ['このリンクは無効になりました', '先生にお問い合わせください。'],
    incomplete: ['リンクが不完全です', 'コードを読み直すか、リンク全体をコピーしてください。'],
    offline: ['接続できません', '通信環境をご確認ください。'],
    failed: ['読み込めませんでした', '後でもう一度お試しください。'],
  },
}
