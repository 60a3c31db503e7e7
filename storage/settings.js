export async function selectSettings(sql) {
  const rows = await sql.all('SELECT name, value FROM settings');
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}

export async function upsertSettings(sql, values) {
  for (const [name, value] of Object.entries(values)) {
    await sql.all('INSERT OR REPLACE INTO settings VALUES (?, ?)', name, JSON.stringify(value));
  }
}
