export const handover = {
  progress: {
    layout: 'Laying out the sheet',
    photo: 'Adding photo {{number}} of {{total}}',
    sheet: 'Adding sheet {{number}} of {{total}}',
    index: 'Adding the cover and index',
    saving: 'Saving the PDF',
  },
} as const;
