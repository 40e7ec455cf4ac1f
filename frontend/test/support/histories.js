// Gives an appointment a past, as the server would record it.

export function changed(appointment, fields, changedBy = 'facility', kind = 'edited') {
  const version = appointment.version + 1;
  const differing = Object.keys(fields).filter((name) => fields[name] !== appointment[name]);
  const [before, after] = [appointment, fields].map((from) =>
    Object.fromEntries(differing.map((name) => [name, from[name]])),
  );
  const change = { version, kind, changedAt: new Date().toISOString(), changedBy, note: null, before, after };
  return { ...appointment, ...fields, version, changedBy, history: [...appointment.history, change] };
}

export const seen = (appointment) => ({
  ...appointment,
  seenVersions: [...appointment.seenVersions, appointment.version],
});
