export const backup = {
  database: {
    newer: {
      title: 'Update Megohm to open your records',
      message: 'They were saved by a newer version of the app. Nothing has been deleted.',
    },
    unreadable: {
      title: "Couldn't open your records",
      message: 'Nothing has been deleted. Check that the phone has free storage, then try again.',
    },
  },
} as const;
