export class Refusal extends Error {
  constructor(reply) {
    super(reply.code);
    this.reply = reply;
  }
}

export function refuse(code, message = `Refused: ${code}`, more) {
  throw new Refusal({ code, message, ...more });
}

export const withId = (records, id) => records.find((record) => record.id === id) ?? refuse('not_found');
