import type { Language } from '../domain/language'

export interface DocumentWording {
  feedbackTitle: string
  historyTitle: string
  reportTitle: string
  stickersTitle: string
  qrCardsTitle: string
  schoolClass: string
  assignment: string
  date: string
  period: string
  teacher: string
  scanInstruction: string
  privacyNotice: string
  formatField: (label: string, value: string) => string
}

export const DOCUMENT_WORDING: Record<Language, DocumentWording> = {
  en: {
    feedbackTitle: 'Feedback',
    historyTitle: 'Feedback history',
    reportTitle: 'Report comment',
    stickersTitle: 'Stickers',
    qrCardsTitle: 'QR cards',
    schoolClass: 'Class',
    assignment: 'Assignment',
    date: 'Date',
    period: 'Period',
    teacher: 'Teacher',
    scanInstruction: 'Scan this code with your phone’s camera to read your child’s feedback.',
    privacyNotice:
      'No account needed. Keep this card safe: anyone with the code can read the feedback.',
    formatField: (label, value) => `${label}: ${value}`,
  },
  es: {
    feedbackTitle: 'Comentarios',
    historyTitle: 'Historial de comentarios',
    reportTitle: 'Comentario del boletín',
    stickersTitle: 'Etiquetas',
    qrCardsTitle: 'Tarjetas QR',
    schoolClass: 'Clase',
    assignment: 'Tarea',
    date: 'Fecha',
    period: 'Periodo',
    teacher: 'Docente',
    scanInstruction: 'Escanee este código con la cámara del teléfono para leer los comentarios.',
    privacyNotice:
      'No necesita cuenta. Guarde bien esta tarjeta: quien tenga el código puede leerlos.',
    formatField: (label, value) => `${label}: ${value}`,
  },
  fr: {
    feedbackTitle: 'Commentaires',
    historyTitle: 'Historique des commentaires',
    reportTitle: 'Appréciation du bulletin',
    stickersTitle: 'Étiquettes',
    qrCardsTitle: 'Cartes QR',
    schoolClass: 'Classe',
    assignment: 'Devoir',
    date: 'Date',
    period: 'Période',
    teacher: 'Professeur',
    scanInstruction: 'Scannez ce code avec votre téléphone pour lire les commentaires.',
    privacyNotice:
      'Aucun compte requis. Gardez cette carte en lieu sûr\u00a0: le code suffit pour les lire.',
    formatField: (label, value) => `${label}\u00a0: ${value}`,
  },
  de: {
    feedbackTitle: 'Rückmeldung',
    historyTitle: 'Bisherige Rückmeldungen',
    reportTitle: 'Zeugnisbemerkung',
    stickersTitle: 'Etiketten',
    qrCardsTitle: 'QR-Karten',
    schoolClass: 'Klasse',
    assignment: 'Aufgabe',
    date: 'Datum',
    period: 'Zeitraum',
    teacher: 'Lehrkraft',
    scanInstruction: 'Scannen Sie den Code mit der Handykamera, um die Rückmeldungen zu lesen.',
    privacyNotice: 'Kein Konto nötig. Bitte sicher aufbewahren: Wer den Code hat, kann mitlesen.',
    formatField: (label, value) => `${label}: ${value}`,
  },
  zh: {
    feedbackTitle: '学习反馈',
    historyTitle: '反馈记录',
    reportTitle: '学生评语',
    stickersTitle: '标签贴纸',
    qrCardsTitle: '二维码卡片',
    schoolClass: '班级',
    assignment: '作业',
    date: '日期',
    period: '时间段',
    teacher: '教师',
    scanInstruction: '用手机相机扫描二维码，即可查看孩子的学习反馈。',
    privacyNotice: '无需注册账号。请妥善保管此卡：任何持有二维码的人都能查看反馈。',
    formatField: (label, value) => `${label}：${value}`,
  },
  ja: {
    feedbackTitle: 'フィードバック',
    historyTitle: 'フィードバックの記録',
    reportTitle: '通知表の所見',
    stickersTitle: 'ラベル',
    qrCardsTitle: 'QRカード',
    schoolClass: 'クラス',
    assignment: '課題',
    date: '日付',
    period: '期間',
    teacher: '担当',
    scanInstruction: 'スマートフォンのカメラで読み取ると、フィードバックをご覧いただけます。',
    privacyNotice: '登録は不要です。コードがあれば誰でも閲覧できるため、大切に保管してください。',
    formatField: (label, value) => `${label}：${value}`,
  },
}
