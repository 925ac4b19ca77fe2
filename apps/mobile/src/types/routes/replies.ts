export type ReplyRoutes = {
  ReplyDetail: { replyId: string };
};
