export interface Reply {
  status: number;
  body: any;
  headers: Headers;
}

type ExtraHeaders = Record<string, string>;

/** Calls the API as one person. The verbs give the body and throw on a refusal; `send` gives any reply. */
export class ApiClient {
  constructor(
    readonly url: string,
    public token?: string,
  ) {}

  async send(method: string, path: string, body?: unknown, headers: ExtraHeaders = {}): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.url}/api/v1${path}`, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const gotJson = response.headers.get('content-type')?.includes('json');
    const content = gotJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: content, headers: response.headers };
  }

  async must(method: string, path: string, body?: unknown, headers?: ExtraHeaders): Promise<any> {
    const reply = await this.send(method, path, body, headers);
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  get = (path: string) => this.must('GET', path);
  post = (path: string, body?: unknown, headers?: ExtraHeaders) => this.must('POST', path, body, headers);
  put = (path: string, body: unknown) => this.must('PUT', path, body);
  patch = (path: string, body: unknown) => this.must('PATCH', path, body);
  delete = (path: string) => this.must('DELETE', path);

  /** Every item of a list, over all its pages. */
  async all(path: string): Promise<any[]> {
    const items = [];
    for (let cursor = ''; ;) {
      const page = await this.get(`${path}${path.includes('?') ? '&' : '?'}limit=100${cursor}`);
      items.push(...page.items);
      if (!page.next_cursor) return items;
      cursor = `&cursor=${page.next_cursor}`;
    }
  }

  upload(bytes: Uint8Array): Promise<Reply> {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
    return this.send('POST', '/photos', form);
  }
}

export class Person extends ApiClient {
  id = '';
  name = '';
  email = '';
  password = '';
  refreshToken = '';
}
