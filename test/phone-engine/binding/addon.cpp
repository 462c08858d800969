// Installs the library's own bindings on a JavaScript object, as its native module does on a
// phone, and adds `soundCard`, through which a test makes time pass.
#include <audioapi/AudioAPIModuleInstaller.h>
#include <audioapi/core/utils/AudioGraphManager.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>

#include "NodeRuntime.h"

using namespace audioapi;

// The app records nothing, and the recorders are the platforms' own.
AudioRecorderHostObject::AudioRecorderHostObject(
    const std::shared_ptr<AudioEventHandlerRegistry> &, Runtime *, const std::shared_ptr<react::CallInvoker> &) {
  throw JSINativeException("There is no microphone");
}
AudioRecorderHostObject::~AudioRecorderHostObject() = default;

namespace {

/** Calls from native threads wait here until the test delivers them. */
struct Mailbox : react::CallInvoker {
  void invokeAsync(react::CallFunc &&call) noexcept override {
    std::scoped_lock lock(mutex);
    calls.push_back(std::move(call));
  }
  void invokeSync(react::CallFunc &&) override { throw JSINativeException("No synchronous calls"); }
  bool isEmpty() {
    std::scoped_lock lock(mutex);
    return calls.empty();
  }
  std::vector<react::CallFunc> take() {
    std::scoped_lock lock(mutex);
    return std::exchange(calls, {});
  }
  std::mutex mutex;
  std::vector<react::CallFunc> calls;
};

/** Posts the audio thread's events at once, where the library's relay thread would race the test. */
struct PromptEvents : AudioEventHandlerRegistry {
  using AudioEventHandlerRegistry::AudioEventHandlerRegistry;
  bool dispatchEventFromAudioThread(AudioEvent event, uint64_t id, AudioEventPayload &&payload) noexcept override {
    callInvoker_->invokeAsync([=, this](Runtime &) { handleEventOnJSThread(event, id, payload); });
    return true;
  }
};

AudioContext &contextOf(Runtime &runtime, const Value &value) {
  return static_cast<AudioContext &>(*value.asObject(runtime).asHostObject<AudioContextHostObject>(runtime)->context_);
}

/** Streams decode on threads of their own, which a test outruns. */
void waitForDecoders(AudioContext &context) {
  context.processAudioEvents();
  context.graphManager_->settlePendingConnections();
  for (auto &source : context.graphManager_->sourceNodes_) {
    auto *file = dynamic_cast<AudioFileSourceNode *>(source.get());
    if (!file || !file->seekDecoderThread_.joinable()) continue;
    auto &state = *file->decoderState_;
    auto &frames = *file->frameReceiver_->channel_;
    while (state.isDaemonRunning && (state.pendingOffloadedSeeks > 0 || frames.rcvCursor_ == frames.sendCursor_))
      std::this_thread::sleep_for(std::chrono::microseconds(200));
  }
}

/** Fills `left` and `right` with whole blocks. A suspended context leaves them silent. */
void pull(AudioContext &context, float *left, float *right, size_t frames) {
  auto block = std::make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE, 2, context.getSampleRate());
  for (size_t at = 0; at < frames && context.isDriverRunning(); at += RENDER_QUANTUM_SIZE) {
    waitForDecoders(context);
    context.audioPlayer_->render(block, RENDER_QUANTUM_SIZE);
    std::copy_n(block->getChannel(0)->begin(), RENDER_QUANTUM_SIZE, left + at);
    std::copy_n(block->getChannel(1)->begin(), RENDER_QUANTUM_SIZE, right + at);
  }
}

void install(NodeRuntime &runtime) {
  auto mailbox = std::make_shared<Mailbox>();
  AudioAPIModuleInstaller::injectJSIBindings(&runtime, mailbox, std::make_shared<PromptEvents>(&runtime, mailbox));

  Object card(runtime);
  auto offer = [&](const char *name, auto body) {
    auto host = [body](Runtime &, const Value &, const Value *args, size_t) -> Value { return body(args); };
    card.setProperty(runtime, name, Function::createFromHostFunction(runtime, PropNameID::forAscii(runtime, name), 0, host));
  };
  // (context, an ArrayBuffer for the left and then the right samples) -> whether calls now wait
  offer("pull", [&runtime, mailbox](const Value *args) {
    auto bytes = args[1].asObject(runtime).getArrayBuffer(runtime);
    auto *samples = reinterpret_cast<float *>(bytes.data(runtime));
    size_t frames = bytes.size(runtime) / sizeof(float) / 2;
    pull(contextOf(runtime, args[0]), samples, samples + frames, frames);
    return !mailbox->isEmpty();
  });
  offer("deliver", [&runtime, mailbox](const Value *) {
    auto calls = mailbox->take();
    for (auto &call : calls) call(runtime);
    runtime.sweep();
    return !calls.empty();
  });
  offer("count", [&runtime](const Value *args) {
    auto &graph = *contextOf(runtime, args[0]).graphManager_;
    Object counts(runtime);
    counts.setProperty(runtime, "sources", int(graph.sourceNodes_.size()));
    counts.setProperty(runtime, "nodes", int(graph.processingNodes_.size()));
    return counts;
  });
  runtime.global().setProperty(runtime, "soundCard", card);
}

} // namespace

NAPI_MODULE_INIT() {
  auto installOnScope = [](napi_env env, napi_callback_info info) -> napi_value {
    napi_value scope;
    size_t count = 1;
    napi_get_cb_info(env, info, &count, &scope, nullptr, nullptr);
    // Never freed: the library's objects refer to their runtime until they are collected.
    install(*new NodeRuntime(env, scope));
    return nullptr;
  };
  napi_value function;
  napi_create_function(env, "install", NAPI_AUTO_LENGTH, installOnScope, nullptr, &function);
  return function;
}
