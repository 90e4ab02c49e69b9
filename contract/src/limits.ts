/** Text limits count characters as people do (code points), not UTF-16 units. */
export const limits = {
  personName: 40,
  passwordMin: 8,
  passwordMax: 200,
  title: 100,
  address: 300,
  tableLabel: 40,
  note: 200,
  partySize: 12,
  tableSeats: 20,
  joinCodeLength: 6,
  jsonBytes: 100 * 1024,
  membersPerWedding: 10_000,
  eventsPerWedding: 500,
  tablesPerEvent: 1000,
  noticesPerPage: 200,
} as const;
