/// <reference types="nativewind/types" />

declare module '*.css';
declare module 'nativewind/preset';
