export const records = {
  title: 'Test sheets',
  newSheet: 'New test sheet',
  settings: 'Settings',
  handoverLog: 'Handover log',
  search: 'Search site, board or tag',
  clearSearch: 'Clear search',
  all: 'All',
  noSite: 'No site',
  actionsFor: 'Actions for {{title}}',
  duplicate: 'Duplicate',
  duplicated: 'Copy made, with no results carried over',
  deleted: 'Sheet deleted',
  confirmDeletion: {
    title: 'Delete this sheet?',
    message:
      "“{{title}}” will be deleted with its readings, photos and issued revisions. Packs that include it stay in the handover log. This can't be undone.",
  },
  empty: {
    title: 'No test sheets yet',
    message: 'Prove isolation, record your readings and hand over a PDF. It all works offline.',
  },
  noMatches: {
    title: 'No matching sheets',
    message: 'Try another site, board, tag or sheet number, or a different status.',
    action: 'Show all sheets',
  },
  error: {
    title: "Couldn't load your sheets",
    message: 'Nothing has been deleted.',
  },
  selection: {
    start: 'Select sheets',
    select: 'Select',
    count: '{{total}} selected',
    selectAll: 'Select all',
    createPack: 'Create pack',
  },
} as const;
