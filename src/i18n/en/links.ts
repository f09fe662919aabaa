export const links = {
  shareAsLink: 'Share as link',
  server: {
    introTitle: 'Share PDFs as links',
    intro:
      'If your team runs a Megohm server, a client can open a PDF from a link and acknowledge it. Nothing is uploaded until you choose Share as link.',
    savedTitle: 'Share as link is on',
    address: 'Server address',
    addressExample: 'handover.example.com',
    uploadKey: 'Upload key',
    showKey: 'Show key',
    hideKey: 'Hide key',
    keyHint: 'Ask whoever runs the server for the address and key.',
    keySaved: 'The key is stored securely on this phone. Leave this blank to keep it.',
    test: 'Test connection',
    connectedTitle: 'Connected',
    connected: 'The address and key are saved.',
    saveAnyway: 'Save anyway',
    savedUntested: 'Saved. Test the connection when you can reach the server.',
    saveFailed: "Couldn't save the server on this phone. Try again.",
    remove: 'Remove server',
    removeTitle: 'Remove this server?',
    removeMessage:
      'Its address and key will be removed from this phone. Links you have shared stay open, and you can still check or revoke them in the handover log.',
    removed: 'Server removed',
    unsavedTitle: 'Leave without saving?',
    unsavedMessage: 'The address and key are saved when you test the connection.',
    leave: 'Leave',
    stay: 'Keep editing',
    addressError: {
      required: "Enter the server's address",
      hasSpace: 'Remove the space from the address',
      invalid: 'Enter a web address, such as handover.example.com',
      insecure: 'Start the address with https://, so the key and PDFs stay private',
      hasPath: "Remove everything after the server's name",
    },
    keyError: {
      required: 'Enter the upload key for this server',
      invalidCharacter: 'A key has no spaces, accents or curly quotes. Copy it again.',
      invalidLength: 'A key has 16 to 256 characters. Copy it again.',
    },
  },
  confirmUpload: {
    title: 'Upload this PDF?',
    contents:
      '“{{title}}” ({{details}}) goes to {{host}}, with its site, sheet list, recommendations and result counts.',
    access: 'Anyone with the link can open it for {{dayCount}} days, or until you revoke it.',
    retention: 'Then the PDF is deleted. Those details and any reply stay on the server.',
    action: 'Upload and share',
  },
  existing: {
    title: 'This PDF already has a link',
    message:
      'It is open until {{time}}. A link takes one reply, so make another if a second person needs to acknowledge it.',
    reuse: 'Share the same link',
    create: 'Make another link',
  },
  upload: {
    connecting: 'Connecting to the server',
    progress: 'Uploading {{sent}} of {{total}}',
    finishing: 'Finishing the upload',
    cancelled: 'Upload cancelled',
    done: 'Link made. Replies show in the handover log.',
    openSettings: 'Check server settings',
    sharePdf: 'Share the PDF instead',
  },
  shareMessage: 'Please review and acknowledge this handover: {{title}}\n{{url}}',
  failure: {
    offline: {
      title: "Can't reach the server",
      message: 'Check your signal or Wi-Fi and the server address, then try again.',
    },
    timeout: {
      title: 'The server took too long',
      message: 'The connection stalled. Try again where the signal is better.',
    },
    rateLimited: {
      title: 'The server is busy',
      message: 'It has had too many requests. Wait a minute, then try again.',
    },
    serverError: {
      title: 'The server has a problem',
      message: 'Try again soon. If it keeps happening, tell whoever runs the server.',
    },
    wrongKey: {
      title: 'The upload key is wrong',
      message: 'It may have been changed. Ask whoever runs the server for the current key.',
    },
    unknownService: {
      title: "That isn't a Megohm server",
      message: 'Check the server address. On site Wi-Fi, you may need to sign in first.',
    },
    tooLarge: {
      title: 'This PDF is too large for a link',
      message: 'The server takes 100 MB at most. Use fewer sheets or photos.',
    },
    tooManySheets: {
      title: 'This pack has too many sheets for a link',
      message: 'A link takes 1,000 sheets at most. Split it into smaller packs.',
    },
    damagedPdf: {
      title: 'This PDF is missing or damaged',
      message: 'It is no longer as it was issued. Create the PDF again, then share that.',
    },
    notFound: {
      title: 'The upload ran out of time',
      message: 'The server waits an hour for a PDF. Try again on a faster connection.',
    },
    refused: {
      title: 'The server refused that',
      message: 'Check that Megohm is up to date, or tell whoever runs the server.',
    },
  },
  status: {
    awaiting: 'Awaiting reply',
    received: 'Received',
    changesRequested: 'Changes requested',
    expired: 'Expired',
    revoked: 'Revoked',
    missing: 'Not on the server',
  },
  entry: {
    created: 'Link made {{time}}',
    openUntil: 'Open until {{time}}',
    closed: 'Closed {{time}}',
    checked: 'Last checked {{time}}',
    copy: 'Copy link',
    copied: 'Link copied',
  },
  revoke: {
    action: 'Revoke',
    title: 'Revoke this link?',
    message:
      "The link stops working and its PDF is deleted from the server. Any reply stays in your log, and copies already downloaded aren't affected. This can't be undone.",
    confirm: 'Revoke link',
    done: 'Link revoked',
  },
  outdated: {
    revisionTitle: 'A link to revision {{revision}} is still live',
    packTitle: 'A link to the pack “{{title}}” is still live',
    superseded:
      'It shows revision {{revision}} ({{headline}}), which revision {{latestRevision}} has replaced. Revoke it, and tell whoever has it.',
    edited:
      'It shows revision {{revision}} ({{headline}}), and the sheet has been edited since. If that no longer stands, revoke it and tell whoever has it.',
  },
  stillLive: {
    title_one: "Couldn't revoke the link",
    title_other: "Couldn't revoke {{count}} links",
    message_one: '{{reason}}. The link stays live until {{time}}.',
    message_other: '{{reason}}. The links stay live, the last one until {{time}}.',
    uploadTitle: "Couldn't clear an unfinished upload",
    uploadMessage:
      '{{reason}}. No link was shared, but the PDF may stay on the server until {{time}}.',
  },
  deletion: {
    revoking: 'Revoking links first',
    notice_one: 'Its live link will be revoked first.',
    notice_other: 'Its {{count}} live links will be revoked first.',
    replyNotice_one: "The client's reply will be deleted from your log too.",
    replyNotice_other: '{{count}} client replies will be deleted from your log too.',
    allNotice_one: 'Your live link will be revoked first.',
    allNotice_other: 'Your {{count}} live links will be revoked first.',
    warning: "If you delete now, you won't be able to revoke from this phone later.",
    proceed: 'Delete anyway',
  },
  refresh: {
    action: 'Check for replies',
    checking: 'Checking for replies',
    done: 'Links checked at {{time}}',
    failed: '{{reason}}. There may be newer replies.',
  },
} as const;
