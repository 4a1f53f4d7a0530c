import { z } from "zod/v3";

/** A schema that turns anything into a `Value`, or refuses it. */
export type Parser<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** An absent field is null. */
export function orAbsent<Value>(schema: Parser<Value>): Parser<Value | null> {
	return schema.nullable().default(null);
}

/** A damaged field costs that field, not the whole. */
export function orNull<Value>(schema: Parser<Value>): Parser<Value | null> {
	return orAbsent(schema).catch(null);
}

/** A damaged row costs that row, not the list. */
export function soundRows<Row>(row: Parser<Row>): Parser<Row[]> {
	return z
		.array(orNull(row))
		.transform((rows) => rows.filter((entry) => entry !== null));
}
