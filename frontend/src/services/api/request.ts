import type { AxiosRequestConfig } from 'axios';
import { http } from '../http';

export const send = async <Reply = void>(method: string, url: string, request?: AxiosRequestConfig) =>
  (await http.request<Reply>({ method, url, ...request })).data;

export const get = <Reply>(path: string, params?: object) => send<Reply>('get', path, { params });
export const post = <Reply = void>(path: string, data: object = {}) => send<Reply>('post', path, { data });
export const one = (kind: string, id: string) => `/${kind}/${encodeURIComponent(id)}`;
