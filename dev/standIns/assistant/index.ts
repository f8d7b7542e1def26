import express, { Router, type Response } from 'express';
import type { StandIn } from '@/dev/standIns/standIn';
import type { ChatMessage } from '@/functions/src/assistant/chatCompletions';
import { getScriptedAnswer } from './scriptedAnswer';

export interface AssistantStandIn extends StandIn {
  /** The `messages` of each request, oldest first. */
  prompts: ChatMessage[][];
  /** A test replaces this to delay, break or change the response. `content` is the scripted answer. */
  sendResponse(response: Response, content: string): unknown;
}

export function createCompletion(content: string, finishReason = 'stop'): object {
  const message = { role: 'assistant', content };
  return {
    object: 'chat.completion',
    choices: [{ index: 0, message, finish_reason: finishReason }],
  };
}

/** A chat completions endpoint that follows a script instead of running a model. */
export function createAssistantStandIn(): AssistantStandIn {
  const standIn: AssistantStandIn = {
    router: Router(),
    prompts: [],
    sendResponse: (response, content) => response.json(createCompletion(content)),
  };
  standIn.router.post('/v1/chat/completions', express.json(), async (request, response) => {
    const messages: ChatMessage[] = request.body.messages;
    standIn.prompts.push(messages);
    await standIn.sendResponse(response, JSON.stringify(getScriptedAnswer(messages)));
  });
  return standIn;
}
