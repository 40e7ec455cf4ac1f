import type { ListedMessage, SentMessage } from '@rehab-sport/contract/schemas';
import type { Command } from 'commander';
import { call } from '../client';
import { counted, print, showTime } from '../output';

function describe({ id, reached, unlinked }: SentMessage, toEveryone: boolean) {
  const who = (refs: string[]) => (toEveryone ? counted(refs.length, 'person', 'people') : refs.join(', '));
  return [
    `Sent${toEveryone ? ' to everyone' : ''}. It reached ${reached.length > 0 ? who(reached) : 'nobody'}.`,
    ...(unlinked.length > 0 ? [`Not reached, until they enter an app code: ${who(unlinked)}.`] : []),
    `To withdraw it: remove message ${id}`,
  ];
}

export function addMessageCommands(facility: Command) {
  const message = facility
    .command('message')
    .description('send a message, and say whom it reached')
    .requiredOption('--title <title>')
    .requiredOption('--body <text>')
    .option('--participant <numbers...>', 'only to these (default: everyone)');
  message.action(async ({ participant, ...text }: { title: string; body: string; participant?: string[] }) => {
    const sent = await call<SentMessage>(
      'POST',
      '/facility/messages',
      { ...text, participantRef: participant },
      'Look for it with `messages` before you send it again.',
    );
    print(message, sent, describe(sent, !participant));
  });

  const messages = facility.command('messages').description('list the latest messages with their ids, newest first');
  messages.action(async () => {
    const reply = await call<{ messages: ListedMessage[] }>('GET', '/facility/messages');
    const lines = reply.messages.map(
      ({ id, sentAt, title, participantRefs }) =>
        `${id}  ${showTime(sentAt)}  ${title} (to ${participantRefs?.join(', ') ?? 'everyone'})`,
    );
    print(messages, reply, lines.length > 0 ? lines : ['No messages yet.']);
  });
}
