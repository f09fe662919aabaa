export const evidence = {
  defects: {
    add: 'Add defect',
    empty: {
      title: 'No defects logged',
      message: 'Record anything that needs fixing, and what was done about it.',
    },
    counts: '{{openCount}} open · {{rectifiedCount}} rectified',
    noDescription: 'No description',
    markRectified: 'Mark rectified',
    markedRectified: 'Marked rectified',
    title: 'Defect',
    description: 'Description',
    severity: 'Severity',
    criticalHint: "While a critical defect is open, the sheet can't be accepted.",
    action: 'Action taken',
    status: 'Status',
    linkedPhoto: 'Linked photo',
    delete: 'Delete defect',
    confirmDeletion: 'Delete this defect?',
  },
  photos: {
    add: 'Add photo',
    chooseFromLibrary: 'Choose from library',
    empty: {
      title: 'No photos yet',
      message: 'Photograph the board, the lockout and any defect. They print in the PDF.',
    },
    adding: 'Adding photo {{position}} of {{total}}',
    saveFirst: 'The sheet is not saved. Free up some storage before adding a photo.',
    caption: 'Caption',
    addCaption: 'Add a caption',
    next: 'Next photo',
    missingFile: 'Photo file missing',
    delete: 'Delete photo',
    confirmDeletion: 'Delete this photo?',
    openSettings: 'Open settings',
    cameraDenied: {
      title: 'Camera access is off',
      message:
        "Megohm needs the camera to take photos. Allow it in your phone's settings, or choose a photo from your library.",
    },
    libraryDenied: {
      title: 'Photo access is off',
      message: "Allow Megohm to use your photo library in your phone's settings.",
    },
    lowStorage: {
      title: 'Storage almost full',
      message: 'This phone has less than 50 MB free. Free up some space, then add the photo.',
    },
    failed: {
      title_one: "Couldn't add a photo",
      title_other: "Couldn't add {{count}} photos",
      message: 'The file may not be a picture, or the phone may be out of storage.',
    },
    interrupted: {
      title: 'Please take that photo again',
      message: 'The phone closed Megohm before the photo arrived. The rest of the sheet is saved.',
    },
  },
} as const;
