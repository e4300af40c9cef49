import type { type } from 'arktype';

// Shapes are arktype definitions kept as plain data. Only `schemas.ts` compiles them, so the rules
// get their types from them without loading the validator when the app starts.
export type Infer<Shape> = type.infer<Shape>;

export const listOf = <const Shape>(shape: Shape) => [shape, '[]'] as const;

export const idShape = '1 <= string <= 128';
