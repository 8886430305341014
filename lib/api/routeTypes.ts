/** Reads the types of a route's request and response from the generated schema. */
import type { paths } from './schema.generated';

export type Path = keyof paths;
export type Method = 'get' | 'post' | 'delete';

type Operation<P extends Path, M extends Method> = NonNullable<paths[P][M]>;
type SuccessResponse<Responses> = Responses[keyof Responses & (200 | 201 | 204)];
type JsonBody<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

export interface RouteInput<P extends Path, M extends Method> {
  data?: JsonBody<Operation<P, M>['requestBody']>;
  params?: Operation<P, M>['parameters']['query'];
}

export type RouteOutput<P extends Path, M extends Method> = JsonBody<
  SuccessResponse<Operation<P, M>['responses']>
>;
