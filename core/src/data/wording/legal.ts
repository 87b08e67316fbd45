export const privacy = {
  title: 'Privacy',
  sections: [
    {
      heading: 'On your phone',
      text: 'Classes, students, notes and recordings are stored on this phone. Saywell has no analytics or tracking, and goes online only when you share or buy.',
    },
    {
      heading: 'When you share',
      text: "A profile or link is encrypted on this phone first. Its key is only in the QR code or link, so the server can't read names or feedback. Anyone who has the code can read it until you revoke it.",
    },
    {
      heading: 'What the server holds',
      text: 'Google Firebase holds the encrypted records, your Google identity and email address, and when your subscription ends. Delete account removes them.',
    },
    {
      heading: 'Phone backups',
      text: "Your phone's own backup leaves your notes out, so use Back up in Settings. On an iPhone it does include recordings.",
    },
  ],
}

export const terms = {
  title: 'Terms',
  sections: [
    {
      heading: 'Your notes',
      text: "What you write is yours. Check feedback before you share it, and follow your school's rules on student information.",
    },
    {
      heading: 'The subscription',
      text: 'Your app store charges for Pro, renews it and handles cancellations and refunds. Reading is always free for students and families.',
    },
    {
      heading: 'If Pro ends',
      text: 'Everything stays readable and exportable. Your oldest active class stays editable and publishing stops. What you shared stays online until you revoke it.',
    },
  ],
}
