/** Works each answer out once. For small answers that depend on nothing but the question. */
export function remembered<Question extends unknown[], Answer>(ask: (...question: Question) => Answer) {
  const answers = new Map<string, Answer>();
  return (...question: Question) => {
    const key = JSON.stringify(question);
    const answer = answers.get(key) ?? ask(...question);
    answers.set(key, answer);
    return answer;
  };
}
