export const EXIT = { refused: 1, usage: 2, unreachable: 3 };

/** Ends the command with a message and no stack trace. */
export class Failure<Detail = unknown> extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly problems?: Detail[],
  ) {
    super(message);
  }

  report(asJson: boolean | undefined) {
    const { code, message, problems } = this;
    if (asJson) console.log(JSON.stringify({ code, message, problems }));
    else console.error(message);
    process.exitCode = code === 'usage' || code === 'unreachable' ? EXIT[code] : EXIT.refused;
  }
}
