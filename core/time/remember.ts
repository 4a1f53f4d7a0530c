const MAX_ANSWERS = 10_000;

/**
 * Keeps recent answers about a moment, as in a zone. Intl is slow, and rules
 * and bursts of pushes ask about the same few hours again and again.
 */
export function rememberByTime<Answer>(
	work: (time: number, subject: string) => Answer,
): (time: number, subject: string) => Answer {
	const bySubject = new Map<string, Map<number, Answer>>();
	let count = 0;
	return (time, subject) => {
		const known = bySubject.get(subject)?.get(time);
		if (known !== undefined) return known;

		const answer = work(time, subject);
		if (++count % MAX_ANSWERS === 0) bySubject.clear();
		const byTime = bySubject.get(subject) ?? new Map<number, Answer>();
		bySubject.set(subject, byTime.set(time, answer));
		return answer;
	};
}
