export const backup = {
  fileName: { backup: 'Megohm backup', selection: 'Megohm sheets', recovery: 'Megohm records' },
  copy: {
    title: 'Restored copy',
    titleWithNumber: 'Restored copy of {{number}}',
    lastEdit: 'As last edited {{time}}',
  },
  stillRunning: 'Wait for this to finish, or tap Cancel.',
  create: {
    lastBackup: 'Last backup',
    onlyHere: 'Your records are only on this phone',
    message:
      'One file holds every sheet, photo, signature, issued PDF and setting. Save it somewhere other than this phone. Anyone with the file can read it.',
    action: 'Back up',
    progress: 'Making the backup',
    done: 'Backup file made',
    doneMessage: 'Check that it arrived where you saved it.',
    missingFiles_one: '1 photo or PDF is no longer on this phone and was left out.',
    missingFiles_other: '{{count}} photos or PDFs are no longer on this phone and were left out.',
    failed: "Couldn't make the backup",
  },
  share: {
    action: 'Share as file',
    progress: 'Making the file',
    failed: "Couldn't make the file",
  },
  restore: {
    title: 'Restore from a file',
    subtitle: 'A backup, or sheets from another phone',
    message:
      'You see what it will add before anything changes. No sheet on this phone is overwritten or deleted.',
    action: 'Restore',
    checking: 'Checking the file',
    progress: 'Restoring',
    previewTitle: 'Ready to restore',
    nothingNew: 'Nothing new in this file',
    madeAt: 'File made {{time}}',
    confirm: 'Add to this phone',
    confirmSettings: 'Restore settings',
    done: 'Restore complete',
    failed: "Couldn't restore",
    settings: 'Also restore settings',
    settingsHint: 'Replaces your name, company, limits, checklist and instruments',
    settingsRestored: 'Settings were restored too.',
    counts: {
      newSheetCount: 'New sheets',
      copyCount: 'Sheets that differ',
      photoCount: 'Photos',
      pdfCount: 'Issued PDFs',
      linkCount: 'Shared links',
      acknowledgementCount: 'Replies to links',
      identicalSheetCount: 'Sheets already here',
    },
    countHints: {
      copyCount: 'Added as copies',
      identicalSheetCount: 'Skipped',
    },
    missingFileCount_one: '1 photo or PDF was already missing when this file was made.',
    missingFileCount_other:
      '{{count}} photos or PDFs were already missing when this file was made.',
    differing: {
      title: 'Both versions are kept',
      message: 'The one from the file gets a new number and is marked as a restored copy.',
    },
    withdrawn: {
      title: 'Sign-off is withdrawn',
      message:
        "An Accept, a Ready status or a signature is removed where the sheet's entries don't support it. Check and sign again after restoring.",
    },
    moreSheets: 'and {{total}} more',
    invalidSettings: "The settings in this file can't be read, so only its records are restored.",
    linkServers:
      'The shared links belong to {{servers}}, which Megohm contacts to check for replies.',
  },
  failure: {
    empty: {
      title: 'This file is empty',
      message:
        'If it is in cloud storage or an email, download it to this phone first. Nothing was changed.',
    },
    foreign: {
      title: "This isn't a Megohm backup",
      message: 'Choose a file whose name ends in .megohm. Nothing was changed.',
    },
    newer: {
      title: 'This file is from a newer version of Megohm',
      message: 'Update the app, then try again. Nothing was changed.',
    },
    truncated: {
      title: 'This file is incomplete',
      message: 'It was cut short. Copy or download it again. Nothing was changed.',
    },
    corrupt: {
      title: 'This file is damaged',
      message: 'Try another copy of it, or an earlier backup. Nothing was changed.',
    },
    insufficientSpace: {
      title: 'Not enough free storage',
      message: 'Free up some space on this phone, then try again. Nothing was changed.',
    },
    tooLarge: {
      title: 'Too much for one file',
      message: 'The most that can be shared this way is 4 GB. Everything stays on this phone.',
    },
    unknown: 'Nothing was lost. Check that the phone has free storage, then try again.',
  },
  usage: {
    title: 'Storage used',
    sheets: 'Sheets and settings',
    photos: 'Photos',
    pdfs: 'Issued PDFs',
    recovery: 'Records set aside',
    total: 'Total',
    failed: "Couldn't measure the storage used.",
  },
  reminder: {
    title: 'Time for a backup',
    message: 'Some changes have gone 30 days without one.',
    dismiss: 'Dismiss backup reminder',
  },
  database: {
    newer: {
      title: 'Update Megohm to open your records',
      message: 'They were saved by a newer version of the app. Nothing has been deleted.',
    },
    corrupt: {
      title: 'Your records file is damaged',
      message: "Megohm can't read all of it. Nothing has been deleted.",
    },
    missing: {
      title: 'Your records file is missing',
      message: 'Your photos and PDFs are still on this phone, and Megohm will not delete them.',
    },
    unreadable: {
      title: "Couldn't open your records",
      message: 'Nothing has been deleted. Check that the phone has free storage, then try again.',
    },
  },
  recovery: {
    restoreMessage:
      'The records, photos and PDFs now on this phone are set aside first. They are kept, but the app no longer shows them.',
    share: 'Share the records file',
    shareHint: 'A copy to keep, without photos or PDFs. It is not a backup.',
    shareSetAside: 'Share records set aside',
    setAsideMessage:
      "The records set aside can be shared as one ZIP file. Its photos and PDFs open on any computer, but Megohm can't restore from it.",
    startEmpty: 'Start again with no sheets',
    startEmptyHint: 'If you have no backup',
    confirmStartEmpty: 'Start again with no sheets?',
    confirmStartEmptyAction: 'Set aside and start again',
  },
} as const;
